import { type Bounds, type Coordinates, createBounds, getBoundsCenter, type MapCluster } from '@tandian/contracts';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { LocateButton } from '@/components/map/LocateButton';
import { MapAttribution } from '@/components/map/MapAttribution';
import { TileMap } from '@/components/map/TileMap';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { useBottomInset } from '@/components/ui/ScreenFrame';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useTheme } from '@/hooks/app/useTheme';
import { type SearchCriteria, useMapClusters, useSearchOrigin } from '@/hooks/search/useSearch';
import type { MapCamera, MapMarker } from '@/services/map/mapService';
import { getResultBounds, getZoomBounds, NEARBY_RADIUS_METERS } from './cameraBounds';
import { ClusterDetails } from './ClusterDetails';
import { ClusterMarker } from './ClusterMarker';
import { MapNotice } from './MapNotice';

interface ResultMapProps {
  criteria: SearchCriteria;
  /** The list for the same criteria. */
  results: UseInfiniteQueryResult<Coordinates[]>;
  noMatchState: EmptyStateProps;
}

function getClusterKey({ count, bounds }: MapCluster): string {
  return `${count}:${bounds.south}:${bounds.west}`;
}

function ClusterMap({ criteria, results, noMatchState, initialBounds }: ResultMapProps & { initialBounds: Bounds }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const bottomInset = useBottomInset();
  const cameraRef = useRef<MapCamera>(null);
  const [viewport, setViewport] = useState(initialBounds);
  const [selection, setSelection] = useState<{ cluster: MapCluster; criteria: SearchCriteria } | null>(null);
  const clusters = useMapClusters(criteria, viewport);
  // A selection ends when the criteria change, because its merchants may no longer match.
  const selectedCluster = selection?.criteria === criteria ? selection.cluster : null;
  const selectedKey = selectedCluster && getClusterKey(selectedCluster);

  function showPosition(position: Coordinates) {
    cameraRef.current?.fitBounds(createBounds(position, NEARBY_RADIUS_METERS));
  }

  function handleClusterPress(cluster: MapCluster) {
    const zoomBounds = getZoomBounds(cluster.bounds, viewport);
    if (zoomBounds) {
      cameraRef.current?.fitBounds(zoomBounds);
    }
    setSelection(zoomBounds || getClusterKey(cluster) === selectedKey ? null : { cluster, criteria });
  }

  function toMarker(cluster: MapCluster): MapMarker {
    const isSelected = getClusterKey(cluster) === selectedKey;
    return {
      key: `${getClusterKey(cluster)}:${cluster.merchant?.rating}:${isSelected}`,
      position: getBoundsCenter(cluster.bounds),
      label: cluster.merchant ? getMerchantName(cluster.merchant) : t('search.placesHere', { count: cluster.count }),
      content: <ClusterMarker cluster={cluster} isSelected={isSelected} />,
      onPress: () => handleClusterPress(cluster),
    };
  }

  return (
    <>
      <TileMap
        ref={cameraRef}
        initialBounds={initialBounds}
        markers={clusters.data?.items.map(toMarker) ?? []}
        onBoundsChange={setViewport}
      />
      <View pointerEvents="box-none" className="absolute inset-x-4 gap-2" style={{ bottom: bottomInset + 12 }}>
        <View pointerEvents="box-none" className="flex-row items-end justify-between">
          <MapAttribution />
          <LocateButton onLocate={showPosition} />
        </View>
        {selectedCluster ? (
          <ClusterDetails cluster={selectedCluster} criteria={criteria} onClose={() => setSelection(null)} />
        ) : (
          <MapNotice
            clusters={clusters}
            results={results.data}
            noMatchState={noMatchState}
            hasPickedOrigin={criteria.pickedOrigin !== undefined}
            onShowPosition={showPosition}
          />
        )}
      </View>
    </>
  );
}

/** Waits for the first results, because they determine the initial camera. */
export function ResultMap(props: ResultMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { origin } = useSearchOrigin(props.criteria);
  const [initialBounds, setInitialBounds] = useState<Bounds | null>(null);
  if (!initialBounds && !props.results.isLoading) {
    setInitialBounds(getResultBounds(origin, props.results.data ?? []));
  }
  return (
    <View className="flex-1 justify-center">
      {initialBounds ? (
        <ClusterMap {...props} initialBounds={initialBounds} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors['foreground-muted']} />
      )}
    </View>
  );
}
