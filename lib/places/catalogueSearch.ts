import type { LatLng, PlaceFacts } from '@/lib/base/types';
import { needRemote, rpc } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import type { Candidate } from './ranking';
import { essentialWords } from './searchWords';

const hundredths = (degrees: number) => Math.round(degrees * 100) / 100;

/** To about a kilometre. A search never sends a finer position. */
export const coarsely = ({ lat, lng }: LatLng): LatLng => ({ lat: hundredths(lat), lng: hundredths(lng) });

const whereabouts = (near: LatLng | null) => near && { near_lat: hundredths(near.lat), near_lng: hundredths(near.lng) };

/** For `rankMatches` to put in order. */
export const fetchCandidates = async (
  services: Services,
  words: string[],
  near: LatLng | null,
  signal?: AbortSignal,
): Promise<Candidate[]> =>
  rpc(needRemote(services), 'search_places', { words: essentialWords(words), ...whereabouts(near) }, signal);

/** For `nearestFirst` to put in order. */
export const fetchAround = async (services: Services, near: LatLng, signal?: AbortSignal): Promise<PlaceFacts[]> =>
  rpc(needRemote(services), 'places_around', { ...whereabouts(near) }, signal);
