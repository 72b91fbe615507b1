import type { ReactElement } from 'react';
import { GuestProfile } from '../../../components/profile/GuestProfile';
import { StudentProfile } from '../../../components/profile/StudentProfile';
import { useUser } from '../../../stores/session';

export function ProfileScreen(): ReactElement {
  const user = useUser();
  return user ? <StudentProfile key={user.id} user={user} /> : <GuestProfile />;
}
