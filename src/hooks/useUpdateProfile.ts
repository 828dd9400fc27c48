import { type ProfileEdit, updateProfile } from '../db/accountRepository';
import { type DatabaseWrite, useDatabaseWrite } from './useDatabaseWrite';

export function useUpdateProfile(): DatabaseWrite<ProfileEdit> {
  return useDatabaseWrite(updateProfile);
}
