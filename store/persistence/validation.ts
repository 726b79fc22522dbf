/** Throws a TypeError that names `path` when `value` is invalid. */
export type Validator = (value: unknown, path: string) => void;

const UTC_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

function throwMismatch(expected: string, value: unknown, path: string): never {
  throw new TypeError(
    `Expected ${expected} at ${path}, received ${JSON.stringify(value)}`,
  );
}

export const validateString: Validator = (value, path) => {
  if (typeof value !== 'string') {
    throwMismatch('a string', value, path);
  }
};

export const validateNumber: Validator = (value, path) => {
  if (typeof value !== 'number') {
    throwMismatch('a number', value, path);
  }
};

export const validateBoolean: Validator = (value, path) => {
  if (typeof value !== 'boolean') {
    throwMismatch('a boolean', value, path);
  }
};

export const validateDate: Validator = (value, path) => {
  if (typeof value !== 'string' || Number.isNaN(Date.parse(value))) {
    throwMismatch('an ISO 8601 date', value, path);
  }
};

/** Accepts only the output of Date.toISOString, which sorts as a string. */
export const validateUtcTimestamp: Validator = (value, path) => {
  validateDate(value, path);
  if (!UTC_TIMESTAMP_PATTERN.test(String(value))) {
    throwMismatch('a UTC timestamp', value, path);
  }
};

export function createEnumValidator(options: readonly unknown[]): Validator {
  return (value, path) => {
    if (!options.includes(value)) {
      throwMismatch(`one of ${options.join(', ')}`, value, path);
    }
  };
}

export function createNullableValidator(validate: Validator): Validator {
  return (value, path) => {
    if (value !== null) {
      validate(value, path);
    }
  };
}

export function createArrayValidator(
  validateElement: Validator,
  length?: number,
): Validator {
  return (value, path) => {
    if (!Array.isArray(value)) {
      throwMismatch('an array', value, path);
    }
    if (length !== undefined && value.length !== length) {
      throwMismatch(`${length} elements`, value, path);
    }
    value.forEach((element, index) =>
      validateElement(element, `${path}[${index}]`),
    );
  };
}

export function createObjectValidator<Model>(
  fields: Record<keyof Model, Validator>,
): Validator {
  const entries = Object.entries<Validator>(fields);
  return (value, path) => {
    if (typeof value !== 'object' || value === null) {
      throwMismatch('an object', value, path);
    }
    for (const [name, validateField] of entries) {
      validateField(Reflect.get(value, name), `${path}.${name}`);
    }
  };
}
