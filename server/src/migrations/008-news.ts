export const newsSql = '';
