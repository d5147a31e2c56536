import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { CallOverlay } from '../components/call';
import { ResidentContext } from '../hooks/account/useResident';
import { useStartUp } from '../hooks/auth/useStartUp';
import { useIncomingStoreLink, type IncomingStoreLink } from '../hooks/shared/useIncomingStoreLink';
import { useUpdateRequirement } from '../hooks/shared/useUpdateRequirement';
import { SplashScreen } from '../screens/auth/SplashScreen';
import { UpdateRequiredScreen } from '../screens/common/UpdateRequiredScreen';
import { meQuery } from '../services/auth/account.service';
import { townQuery } from '../services/core/town.service';
import { useAccount } from '../state/account';
import { useRole } from '../state/role';
import { ActionBarProvider } from './ActionBarProvider';
import { StageStack } from './StageStack';
import { StoreLinkOpener } from './StoreLinkOpener';

function SignedIn({ storeLink }: { storeLink: IncomingStoreLink }) {
  const role = useRole(state => state.active);
  const { data: me, error: meError, refetch: refetchMe } = useQuery(meQuery);
  const { data: town, error: townError, refetch: refetchTown } = useQuery(townQuery);
  const resident = useMemo(() => me && town && { me, town }, [me, town]);

  if (!resident) {
    const retry = () => Promise.all([refetchMe(), refetchTown()]);
    return <SplashScreen error={meError ?? townError} onRetry={retry} />;
  }
  const isNamed = resident.me.name !== null;
  return (
    <ResidentContext value={resident}>
      <CallOverlay>
        <ActionBarProvider>
          <StageStack stage={isNamed ? role : 'unnamed'} isStaff={Boolean(resident.me.workplace)} />
        </ActionBarProvider>
      </CallOverlay>
      {isNamed && <StoreLinkOpener {...storeLink} />}
    </ResidentContext>
  );
}

export function AppNavigation() {
  const startUp = useStartUp();
  const storeLink = useIncomingStoreLink();
  const isSignedIn = useAccount(state => state.isSignedIn);
  const updateRequirement = useUpdateRequirement();

  if (updateRequirement) {
    return <UpdateRequiredScreen requirement={updateRequirement} />;
  }
  if (!startUp.isDone) {
    return <SplashScreen error={startUp.error} onRetry={startUp.retry} />;
  }
  return isSignedIn ? <SignedIn storeLink={storeLink} /> : <StageStack stage="signedOut" />;
}
