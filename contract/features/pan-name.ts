import {normalizeLine, rawTextSchema} from '../input/text';

const TITLE = /(?:^|[ .])(?:mr|mrs|ms|miss|smt|sh?rimati|dr|prof)(?:[ .]|$)/i;

/** These are also names or initials, so each counts as a title only before another word. */
const LEADING_TITLE =
  /^(?:(?:shri|kumari|kum|late|master|adv|capt|col)[ .]|(?:sri|sh|km)\.)/i;

/** A name by the agency's rule: English letters and no title. It may be empty. */
export function createPanNameSchema(maxLength: number) {
  return rawTextSchema
    .overwrite(text => normalizeLine(text).replace(/[‘’]/g, "'"))
    .max(maxLength, {error: 'too_long', abort: true})
    .regex(/^(?:[A-Za-z][A-Za-z .'-]*)?$/, {
      error: 'pan_name_letters',
      abort: true,
    })
    .refine(name => !TITLE.test(name), {error: 'pan_name_title', abort: true});
}

/** Like `createPanNameSchema`, for a required field with which a person's name starts. */
export function createLeadingPanNameSchema(maxLength: number) {
  return createPanNameSchema(maxLength)
    .min(1, {error: 'required'})
    .refine(name => !LEADING_TITLE.test(name), {error: 'pan_name_title'});
}
