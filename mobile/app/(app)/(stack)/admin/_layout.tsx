import { SignInGate } from '@/components/account/SignInGate';
import { AdminLayout } from '@/components/screens/admin/AdminLayout';

export default function AdminLayoutRoute() {
  return (
    <SignInGate>
      <AdminLayout />
    </SignInGate>
  );
}
