import { useState } from 'react';
import { DIRECTIONS } from '../../helpers/constants';
import { getDistanceM } from '../../helpers/distance';
import { formatAddress, joinDetails } from '../../helpers/labels';
import { useLocale } from '../../hooks/appContext';
import Button from '../Button';
import Chip from '../Chip';
import IconTile from '../IconTile';
import Panel from '../Panel';
import PanelHeading from '../PanelHeading';
import SegmentedControl from '../SegmentedControl';
import TimeWindowField from '../triggers/TimeWindowField';
import TriggerFormButtons from '../triggers/TriggerFormButtons';
import PlaceNameDialog from './PlaceNameDialog';
import RadiusSlider from './RadiusSlider';

const MIN_SHOWN_DISTANCE_M = 20;

// With isPlaceOnly the pin becomes a saved place, without a trigger.
export default function PinPanel({ picker, isPlaceOnly, onPlaceSaved, onLayout }) {
    const { t, formatDistance, isolateText } = useLocale();
    const [isNaming, setIsNaming] = useState(false);
    const { form, place, user } = picker;
    const isSaved = place.id !== undefined;

    const distanceM = user.position ? getDistanceM(user.position, place) : 0;
    const title = place.name ? isolateText(place.name) : t('location.droppedPin');
    const subtitle = joinDetails([
        isolateText(formatAddress(place)),
        distanceM >= MIN_SHOWN_DISTANCE_M && t('distance.away', { distance: formatDistance(distanceM) }),
    ]);
    const saveProps = { icon: 'bookmark-outline', label: t('location.savePlace'), onPress: () => setIsNaming(true) };

    return (
        <Panel
            footer={isPlaceOnly ? <Button {...saveProps} /> : <TriggerFormButtons form={form} />}
            onLayout={onLayout}
        >
            <PanelHeading title={title} subtitle={subtitle}>
                {isSaved && <IconTile icon="bookmark" tint="location" />}
                {!isSaved && !isPlaceOnly && <Chip {...saveProps} />}
            </PanelHeading>
            {!isPlaceOnly && (
                <>
                    <SegmentedControl
                        accessibilityLabel={t('location.direction')}
                        options={DIRECTIONS}
                        value={form.trigger.direction}
                        getLabel={(direction) => t(`location.${direction}`)}
                        onChange={(direction) => form.patchTrigger({ direction })}
                    />
                    <RadiusSlider
                        radiusM={form.trigger.radiusM}
                        onChange={(radiusM) => form.patchTrigger({ radiusM })}
                    />
                    <TimeWindowField isInset form={form} />
                </>
            )}
            {isNaming && <PlaceNameDialog place={place} onSaved={onPlaceSaved} onClose={() => setIsNaming(false)} />}
        </Panel>
    );
}
