import { DataTypes, type ModelAttributeColumnOptions } from 'sequelize';

/** Sequelize mutates attribute definitions, so each model needs its own object. */
export function createIdColumn(): ModelAttributeColumnOptions {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}
