export const reportingSql = '';
