import { QueryView } from '@/components/ui/QueryView';
import { useCity } from '@/hooks/cities/useCities';
import { useGuideEntries } from '@/hooks/guides/useGuides';
import { SectionScreen } from './SectionScreen';
import { VenueComparison } from './VenueComparison';

export function WeddingsScreen() {
  const entries = useGuideEntries({ section: 'wedding', cityId: useCity().id });
  return (
    <SectionScreen section="wedding">
      <QueryView query={entries}>{({ items }) => <VenueComparison entries={items} />}</QueryView>
    </SectionScreen>
  );
}
