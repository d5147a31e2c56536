import { useMutation } from '@tanstack/react-query';
import { signOut } from '../../services/auth/signIn.service';

export const useSignOut = () => useMutation({ mutationFn: signOut });
