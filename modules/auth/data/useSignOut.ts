import { useServices } from '@/lib/services';
import { signOut } from '@/state/sign-in';

export function useSignOut() {
  const services = useServices();
  return () => signOut(services);
}
