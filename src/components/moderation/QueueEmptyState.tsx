import {EmptyState} from '../EmptyState';

export function QueueEmptyState({title}: {title: string}) {
  return (
    <EmptyState
      illustration="checkMark"
      title={title}
      message="New ones appear here as they arrive."
    />
  );
}
