import type {TargetType} from './generated';

/** The place or event that is saved or reviewed. */
export interface Target {
  targetType: TargetType;
  targetId: string;
}

export interface NamedTarget extends Target {
  targetName?: string;
}

export function getTargetKey({targetType, targetId}: Target): string {
  return `${targetType}:${targetId}`;
}
