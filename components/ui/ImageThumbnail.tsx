import { Image } from 'expo-image';
import { View } from 'react-native';

interface ImageThumbnailProps {
    uri: string;
    size: number;
}

export function ImageThumbnail({ uri, size }: ImageThumbnailProps) {
    return (
        <View className="overflow-hidden rounded-tile bg-raised" pointerEvents="none" aria-hidden>
            {/* A disk cache would keep a copy of the image after its item is deleted. */}
            <Image
                testID="thumbnail"
                source={{ uri }}
                cachePolicy="memory"
                contentFit="cover"
                style={{ width: size, height: size }}
            />
        </View>
    );
}
