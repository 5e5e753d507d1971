// The server applies the same rules.
import Joi from 'joi';

const MAX_NAME_LENGTH = 80;
const MAX_LOGO_TEXT_LENGTH = 4;
const PHONE_SEPARATOR_PATTERN = /[\s().\-–]/g;
const PHONE_PATTERN = /^\+?\d{6,20}$/;

const nameSchema = Joi.string()
  .trim()
  .max(MAX_NAME_LENGTH)
  .messages({
    'string.empty': 'Enter a name.',
    'string.max': `Use at most ${MAX_NAME_LENGTH} characters.`,
  });

const phoneSchema = Joi.string()
  .trim()
  .allow('')
  .custom((text: string, helpers) => {
    const phoneNumber = text.replace(PHONE_SEPARATOR_PATTERN, '');
    return PHONE_PATTERN.test(phoneNumber) ? phoneNumber : helpers.error('any.invalid');
  })
  .messages({ 'any.invalid': 'Enter 6 to 20 digits, with an optional + at the start.' });

interface ProfileValues {
  name: string;
  phone: string;
}

export const profileSchema = Joi.object<ProfileValues>({ name: nameSchema, phone: phoneSchema });

interface OrganizationValues {
  name: string;
  contactPhone: string;
  logoText: string;
}

export const organizationSchema = Joi.object<OrganizationValues>({
  name: nameSchema,
  contactPhone: phoneSchema,
  logoText: Joi.string()
    .trim()
    .allow('')
    .max(MAX_LOGO_TEXT_LENGTH)
    .messages({ 'string.max': `Use at most ${MAX_LOGO_TEXT_LENGTH} characters.` }),
});
