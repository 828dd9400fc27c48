import { updateProfile, type ProfileEdit } from '../db/accountRepository';
import { useDatabaseWrite, type DatabaseWrite } from './useDatabaseWrite';

export function useUpdateProfile(): DatabaseWrite<ProfileEdit> {
  return useDatabaseWrite(updateProfile);
}
