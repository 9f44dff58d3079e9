import { bigint, customType } from 'drizzle-orm/pg-core';

/** A timestamp that is read and written as an ISO 8601 string, the form that rows travel in. */
export const time = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The account's revision when the row last changed. Devices pull what is past their cursor. */
export const revision = () => bigint({ mode: 'number' }).notNull();
