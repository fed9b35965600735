import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { API_BASE_PATH } from '../../../src/config/appConfig.js';
import { server } from '../testServer.js';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } });
}

export const SAMPLE_PHOTO = await createImage().jpeg().toBuffer();

export function downloadFile(user, fileUrl) {
  return user.api.get(fileUrl.replace(API_BASE_PATH, ''));
}

export async function listUploadedFiles() {
  const entries = await readdir(server.uploadDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
