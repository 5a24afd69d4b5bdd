import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

/** A captured still, turned to match the live picture that it covers. */
const Frame = ({ frame: { picture, turnDeg } }) => {
    const [area, setArea] = useState(null);
    const sideways = turnDeg % 180 !== 0;

    return (
        <View
            style={[StyleSheet.absoluteFill, styles.centred]}
            onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        >
            {area && (
                <Image
                    source={picture}
                    contentFit="cover"
                    cachePolicy="none"
                    // Zooming in needs every pixel.
                    allowDownscaling={false}
                    style={{
                        width: sideways ? area.height : area.width,
                        height: sideways ? area.width : area.height,
                        transform: [{ rotate: `${turnDeg}deg` }]
                    }}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    centred: { alignItems: "center", justifyContent: "center" }
});

export default Frame;
