import { useState } from "react";

import Card from "@/components/Common/Card";
import Icon from "@/components/Common/Icon";
import List from "@/components/Common/List";
import ListRow from "@/components/Common/ListRow";
import NumberField from "@/components/Common/NumberField";
import Tappable from "@/components/Common/Tappable";
import Text from "@/components/Common/Text";
import { useSetting } from "@/hooks/useSetting";
import { colors, tints } from "@/theme";
import { RULER_HEIGHT_M } from "@/utils/limits";
import { roundTo } from "@/utils/numbers";

const UNITS = {
    metric: { unit: "cm", perMetre: 100 },
    imperial: { unit: "in", perMetre: 1 / 0.0254 }
};

/** How high the phone is held. A tap turns it into a field. */
const HeightCard = () => {
    const [heightM, setHeightM] = useSetting("rulerHeightM");
    const [unitSystem] = useSetting("unitSystem");
    const [isEditing, setEditing] = useState(false);
    const { unit, perMetre } = UNITS[unitSystem];
    const height = roundTo(heightM * perMetre, 1);

    if (isEditing) {
        return (
            <Card>
                <NumberField
                    label="Phone’s height"
                    hint="From the floor or table straight up to the camera."
                    unit={unit}
                    range={{
                        min: Math.ceil(RULER_HEIGHT_M.min * perMetre),
                        max: Math.floor(RULER_HEIGHT_M.max * perMetre)
                    }}
                    value={height}
                    onChange={(typed) => typed !== height && setHeightM(typed / perMetre)}
                    onDone={() => setEditing(false)}
                />
            </Card>
        );
    }

    return (
        <List>
            <Tappable
                label={`Phone’s height, ${height} ${unit}. Change`}
                onPress={() => setEditing(true)}
            >
                <ListRow
                    icon="arrow-expand-vertical"
                    iconColor={tints.ruler}
                    title="Phone’s height"
                >
                    <Text variant="heading">{`${height} ${unit}`}</Text>
                    <Icon name="pencil-outline" size={20} color={colors.muted} />
                </ListRow>
            </Tappable>
        </List>
    );
};

export default HeightCard;
