export const chatSql = '';
