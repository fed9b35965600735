import { ApiError } from '../../errors/ApiError.js';
import { Region } from '../../models/Region.js';

export function listRegions(): Promise<Region[]> {
  return Region.findAll({ order: ['nameUz'], raw: true });
}

export async function assertRegionExists(regionId: string): Promise<void> {
  if (!(await Region.findByPk(regionId))) {
    throw new ApiError('unknown_region', `regionId ${regionId} does not exist`);
  }
}
