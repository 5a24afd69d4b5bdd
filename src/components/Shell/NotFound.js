import DeadEnd from "./DeadEnd";

const NotFound = () => (
    <DeadEnd
        icon="map-marker-question-outline"
        title="There’s no tool here"
        text="That link doesn’t lead to anything in Tenfold."
    />
);

export default NotFound;
