import { Loading, ScreenPlaceholder } from '../ui';

/** Stands in for a screen that has a Back button, until its record or draft has been read. */
export const LoadingScreen = ({ title }: { title: string }) => (
  <ScreenPlaceholder title={title} hasBack>
    <Loading />
  </ScreenPlaceholder>
);
