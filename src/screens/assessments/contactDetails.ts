import type { AssessmentRow } from '../../db/assessmentQueries';
import { isPhoneNumber } from '../../utils/phoneNumber';

/** A missing value is an empty string. */
export interface ContactDetails {
  email: string;
  phone: string;
  /** What is left of a walk-up's contact field. */
  otherContact: string;
}

const EMAIL_PATTERN = /[^\s,;:/<>()@]+@[^\s,;/<>()@.]+(\.[^\s,;/<>()@.]+)+/;
const SURROUNDING_SEPARATORS = /^[\s,;/]+|[\s,;/]+$/g;

/** Splits the free text of a walk-up's "E-mail or phone" field. */
export function parseContact(contact: string | null): ContactDetails {
  const text = contact ?? '';
  const [email = ''] = EMAIL_PATTERN.exec(text) ?? [];
  const remainder = text.replace(email, '').replace(SURROUNDING_SEPARATORS, '');
  const hasPhone = isPhoneNumber(remainder);
  return {
    email: email.toLowerCase(),
    phone: hasPhone ? remainder : '',
    otherContact: hasPhone ? '' : remainder,
  };
}

/** Combines one person's `assessments`. The profile wins over what a recruiter typed. */
export function getContactDetails(
  assessments: Pick<AssessmentRow, 'seeker' | 'walkUpContact'>[],
): ContactDetails {
  const seeker = assessments.find(item => item.seeker)?.seeker;
  const contacts = assessments.map(item => parseContact(item.walkUpContact));

  function findTypedValue(field: keyof ContactDetails): string {
    return contacts.find(contact => contact[field])?.[field] ?? '';
  }

  return {
    email: seeker?.email || findTypedValue('email'),
    phone: seeker?.phone || findTypedValue('phone'),
    otherContact: findTypedValue('otherContact'),
  };
}
