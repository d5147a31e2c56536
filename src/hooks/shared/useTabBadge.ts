import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Shows a count on the tab of the screen that it is called in. */
export function useTabBadge(count: number): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ tabBarBadge: count || undefined });
    return () => navigation.setOptions({ tabBarBadge: undefined });
  }, [navigation, count]);
}
