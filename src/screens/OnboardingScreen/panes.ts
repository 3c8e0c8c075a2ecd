import type {IllustrationName} from '@/components/Illustration';

export interface Pane {
  title: string;
  message: string;
  illustration: IllustrationName;
  /** Drawn around the main illustration, clockwise from the top left. */
  satellites: IllustrationName[];
}

export const PANES = [
  {
    title: 'Know before you go',
    message: 'Tell us what you need, visible or not. See which places have it, and which don’t.',
    illustration: 'wheelchairUser',
    satellites: ['hearingAid', 'guideDog', 'hotDrink', 'sunflower'],
  },
  {
    title: 'Find places near you',
    message: 'Use your location to see what is close by. You can also search by city.',
    illustration: 'map',
    satellites: ['hotel', 'masks', 'tram', 'shoppingBags'],
  },
  {
    title: 'Start with your needs',
    message:
      'Every place answers Yes, No or Unknown to each one. If nobody has checked, we say so.',
    illustration: 'whiteCaneUser',
    satellites: ['restroom', 'checkMark', 'books', 'plate'],
  },
] as const satisfies Pane[];
