import { quat, vec3 } from "gl-matrix";

const UP = [0, 0, 1];
const NO_TURN = [0, 0, 0, 1];

const TILT_SETTLE_S = 2;
const LONGEST_STEP_S = 0.5;

const isVector = (vector) => Boolean(vector) && Number.isFinite(vec3.length(vector));

const hasDirection = (vector) => isVector(vector) && vec3.length(vector) > 0;

const turnByRate = (attitude, rate, seconds) => {
    const axis = vec3.normalize([], rate);
    const turn = quat.setAxisAngle([], axis, vec3.length(rate) * seconds);
    quat.normalize(attitude, quat.multiply(attitude, attitude, turn));
};

const pullUpright = (attitude, accel, share) => {
    const up = vec3.normalize([], vec3.transformQuat([], accel, attitude));
    const pull = quat.slerp([], NO_TURN, quat.rotationTo([], up, UP), share);
    quat.normalize(attitude, quat.multiply(attitude, pull, attitude));
};

const faceField = (attitude, field) => {
    const [east, north] = vec3.transformQuat([], field, attitude);
    quat.multiply(attitude, quat.setAxisAngle([], UP, Math.atan2(east, north)), attitude);
};

/** Follows the rotation from phone to world. */
export const createAttitudeFilter = () => {
    const attitude = [...NO_TURN];
    let lastT = -Infinity;

    const update = ({ t, accel, gyro, field }) => {
        const seconds = (t - lastT) / 1000;
        if (!Number.isFinite(t) || seconds <= 0 || !hasDirection(accel)) return null;
        if (!isVector(gyro) && !hasDirection(field)) return null;
        lastT = t;

        const carried = isVector(gyro) && seconds <= LONGEST_STEP_S;
        if (carried) turnByRate(attitude, gyro, seconds);
        const turning = carried && hasDirection(gyro);
        pullUpright(attitude, accel, turning ? seconds / TILT_SETTLE_S : 1);
        if (!carried && hasDirection(field)) faceField(attitude, field);

        return {
            attitude: [...attitude],
            field: hasDirection(field) ? vec3.transformQuat([], field, attitude) : null,
            seconds: Math.min(seconds, LONGEST_STEP_S),
            carried
        };
    };

    return { update };
};
