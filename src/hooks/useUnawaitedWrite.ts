import { useSnackbar } from '../components/Snackbar';
import { type RepositoryWrite, useDatabaseWrite } from './useDatabaseWrite';

/** Like `useDatabaseWrite`, for a control that does not await the result. A failure shows `errorMessage`. */
export function useUnawaitedWrite<TInput>(
  write: RepositoryWrite<TInput, void>,
  errorMessage = 'Couldn’t save on this phone. Try again.',
): (input: TInput) => void {
  const runWrite = useDatabaseWrite(write);
  const showSnackbar = useSnackbar();

  return input => {
    runWrite(input).catch(() => showSnackbar({ message: errorMessage }));
  };
}
