import { useLocalSearchParams } from 'expo-router';
import { LoadedPlace } from '@/components/places/LoadedPlace';
import { PlacePage } from '@/components/places/page/PlacePage';

export default function PlaceRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LoadedPlace id={id}>{(front) => <PlacePage {...front} />}</LoadedPlace>;
}
