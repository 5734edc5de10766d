import type { Change } from '../data/change';
import { joined } from '../joined';
import { Problem } from '../problem';
import { editTarget } from '../targets/changes';
import type { TargetFacts } from '../targets/list';
import { type Coordinates, readCoordinates } from './coordinates';
import type { SchoolIdentity } from './identity';

export interface Site {
  readonly name: string;
  readonly address: string;
  readonly pin: Coordinates | null;
  /** The catalogue knows only the campus: the hall is announced days before the exam. */
  readonly pinIsCampus: boolean;
}

export function ownPin({ lat, lng }: TargetFacts): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function siteOf(target: TargetFacts, { name, school }: SchoolIdentity): Site {
  const own = ownPin(target);
  const campus = own ? undefined : school;
  return {
    name: target.examSiteName || joined([name, campus?.campusName], ' '),
    address: target.address || (campus?.address ?? ''),
    pin: campus ? { lat: campus.lat, lng: campus.lng } : own,
    pinIsCampus: campus !== undefined,
  };
}

export interface TypedSite {
  readonly examSiteName: string;
  readonly address: string;
  readonly coordinates: string;
}

/** Empty coordinates put the pin back on the campus. */
export function setExamSite(targetId: string, { coordinates, ...names }: TypedSite): Change {
  const pin = coordinates.trim() === '' ? { lat: null, lng: null } : readCoordinates(coordinates);
  return pin
    ? editTarget(targetId, { ...names, ...pin })
    : () => new Problem('badCoordinates', 'coordinates');
}

/** Naver's app takes only points in and around Korea; its web map takes any. */
export function naverLinks(
  { lat, lng }: Coordinates,
  name: string,
  appName: string,
): { app: string | null; web: string } {
  const title = encodeURIComponent(name);
  const inRange = lat >= 31.43 && lat <= 44.35 && lng >= 122.37 && lng <= 132;
  return {
    app: inRange
      ? `nmap://place?lat=${lat}&lng=${lng}&name=${title}&appname=${encodeURIComponent(appName)}`
      : null,
    web: `https://map.naver.com/?lng=${lng}&lat=${lat}&title=${title}`,
  };
}
