import { useLocalSearchParams } from 'expo-router';
import { PlaceEditor, type Addition } from '@/components/places/edit/PlaceEditor';
import { LoadedPlace } from '@/components/places/LoadedPlace';

export default function EditPlaceRoute() {
  const { id = '', add } = useLocalSearchParams<{ id?: string; add?: Addition }>();
  return <LoadedPlace id={id}>{({ place }) => <PlaceEditor place={place} adding={add} />}</LoadedPlace>;
}
