import { AuditionList } from './AuditionList';

export function AuditionsPane() {
  return (
    <AuditionList
      scopes={['current', 'entered', 'completed']}
      getPath={({ id }) => `/auditions/${id}`}
    />
  );
}
