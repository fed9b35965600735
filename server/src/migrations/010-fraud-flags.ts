export const fraudFlagsSql = '';
