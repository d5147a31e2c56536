import { z } from 'zod';
import { isValidClabe, removeSeparators } from '../clabe';
import { explained, lineOfText } from '../fields';
import type { Bilingual } from '../language';
import { limits } from '../limits';
import { readPhone } from '../phoneNumber';
import { route } from './route';

const RFC = /^[A-ZÑ&]{3,4}\d{6}[A-Z\d]{3}$/;
const CURP = /^[A-Z]{4}\d{6}[HMX][A-Z]{5}[A-Z\d]\d$/;
const PLATE = /^[A-Z\d]{4,10}$/;
const MAX_CODE_LENGTH = 40;
const MAX_LEGAL_NAME_LENGTH = 150;

/** Blank becomes null. An absent field stays absent, so that a request leaves it unchanged. */
const createOptionalLine = (max: number, normalize = (text: string) => text) =>
  lineOfText(max, 0)
    .nullable()
    .overwrite(text => (text && normalize(text)) || null)
    .optional();

const createOptionalCode = (isValid: (code: string) => boolean, message: Bilingual) =>
  createOptionalLine(MAX_CODE_LENGTH, text => removeSeparators(text).toUpperCase()).refine(
    code => !code || isValid(code),
    explained(message),
  );

/** What a store's owner and a driver both give. */
export const payeeForm = z.object({
  legalName: createOptionalLine(MAX_LEGAL_NAME_LENGTH),
  clabe: createOptionalCode(isValidClabe, {
    es: 'Revisa los 18 dígitos de la CLABE. No es el número de tu tarjeta',
    en: 'Check the 18 digits of the CLABE. It is not your card number',
  }),
  rfc: createOptionalCode(code => RFC.test(code), {
    es: 'Revisa el RFC: son 12 o 13 caracteres',
    en: 'Check the RFC: it has 12 or 13 characters',
  }),
  curp: createOptionalCode(code => CURP.test(code), {
    es: 'Revisa la CURP: son 18 caracteres',
    en: 'Check the CURP: it has 18 characters',
  }),
  fiscalAddress: createOptionalLine(limits.addressText),
});

export const identityForm = payeeForm.extend({
  plate: createOptionalCode(code => PLATE.test(code), {
    es: 'Revisa las placas: son de 4 a 10 letras y números',
    en: 'Check the plate: it has 4 to 10 letters and digits',
  }),
  emergencyName: createOptionalLine(limits.personName.max),
  emergencyPhone: createOptionalLine(MAX_CODE_LENGTH, text => readPhone(text)?.e164 ?? text).refine(
    phone => !phone || readPhone(phone) !== null,
    explained({
      es: 'Revisa el número: son 10 dígitos',
      en: 'Check the number: it needs 10 digits',
    }),
  ),
});
export type IdentityChanges = z.infer<typeof identityForm>;

export const identityFields = identityForm.keyof().options;

const storedText = z.string().nullable();

const identity = z
  .object({
    legalName: storedText,
    clabe: storedText,
    rfc: storedText,
    curp: storedText,
    fiscalAddress: storedText,
    plate: storedText,
    emergencyName: storedText,
    emergencyPhone: storedText,
  })
  .meta({ id: 'Identity' });
export type Identity = z.infer<typeof identity>;

export const identityRoutes = {
  getIdentity: route({
    method: 'get',
    path: '/me/identity',
    summary: "Read the caller's legal, bank and emergency details",
    reply: identity,
  }),
  updateIdentity: route({
    method: 'patch',
    path: '/me/identity',
    summary: 'Correct them; a blank or null field is erased',
    body: identityForm,
    reply: identity,
  }),
};
