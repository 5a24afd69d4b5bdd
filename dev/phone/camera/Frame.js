import Scene from "../scene/Scene.js";

const Frame = ({ frame: { attitude, torch } }) => (
    <Scene still={attitude} torch={torch} />
);

export default Frame;
