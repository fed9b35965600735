export const serviceRequestsSql = '';
