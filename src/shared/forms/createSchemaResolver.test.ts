import {z} from 'zod';

import {createSchemaResolver} from './createSchemaResolver';

const resolveForm = values =>
  createSchemaResolver(() =>
    z.object({
      name: z
        .string()
        .trim()
        .min(1, {error: 'required'})
        .regex(/^[A-Z]+$/, {error: 'format'}),
      address: z.object({city: z.string().min(1, {error: 'required'})}),
    }),
  )(values, undefined, {fields: {}});

test('valid values are returned parsed', async () => {
  expect(await resolveForm({name: ' A ', address: {city: 'Pune'}})).toEqual({
    values: {name: 'A', address: {city: 'Pune'}},
    errors: {},
  });
});

test('a field with several issues reports the first', async () => {
  const {errors} = await resolveForm({name: '', address: {city: 'Pune'}});
  expect(errors).toEqual({name: {type: 'too_small', message: 'required'}});
});

test("a nested field's error is nested", async () => {
  const {errors} = await resolveForm({name: 'A', address: {city: ''}});
  expect(errors.address.city.message).toBe('required');
});
