// Lists and decks draw nothing until they are measured. A phone measures each view as it appears, and so does this.
import { ScrollView, View } from 'react-native';

const measureOnMount = (Component, height) => {
  Component.prototype.componentDidMount = function () {
    const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } }, persist() {} };
    Promise.resolve().then(() => this.props.onLayout?.(event));
  };
};

measureOnMount(ScrollView, 700);
measureOnMount(View, 150);
