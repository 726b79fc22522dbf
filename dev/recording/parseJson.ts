import type {Schema} from 'yup';

/** Parses jsonText and checks it against schema. The error names fileName and the invalid field. */
export function parseJson<Value>(
  jsonText: string,
  schema: Schema<Value>,
  fileName: string,
): Value {
  try {
    return schema.validateSync(JSON.parse(jsonText), {strict: true});
  } catch (error) {
    throw new Error(`${fileName}: ${(error as Error).message}`, {cause: error});
  }
}
