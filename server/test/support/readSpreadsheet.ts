import { readSheet } from 'read-excel-file/node';

/** Sends a supertest request and returns the rows of its XLSX body. Text cells are strings. */
export async function readSpreadsheet(request) {
  const response = await request.responseType('blob').expect(200);
  return readSheet(response.body);
}
