import type { UpdateRequirement } from '@huacal/contract';
import { useQuery } from '@tanstack/react-query';
import { townQuery } from '../../services/core/town.service';
import { useAppUpdate } from '../../state/appUpdate';

/** Returns null while the server accepts this build. */
export function useUpdateRequirement(): UpdateRequirement | null {
  const requirement = useAppUpdate(state => state.requirement);
  // An active query refetches on foreground and on reconnection, which detects a lowered minimum.
  useQuery({ ...townQuery, enabled: requirement !== null, notifyOnChangeProps: [] });
  return requirement;
}
