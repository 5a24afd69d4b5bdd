import { useState } from "react";
import { useDispatch } from "react-redux";

import Confirm from "@/components/Common/Confirm";
import Screen from "@/components/Common/Screen";
import { attemptsCleared } from "@/state/reactionAttemptsSlice";

import ReactionPad from "./ReactionPad";
import ReactionStats from "./ReactionStats";

const ReactionTimer = () => {
    const dispatch = useDispatch();
    const [isConfirming, setConfirming] = useState(false);

    const confirmation = isConfirming && (
        <Confirm
            danger
            title="Reset your stats?"
            text="This removes every attempt and your personal best. It can’t be undone."
            action="Reset"
            onConfirm={() => dispatch(attemptsCleared())}
            onClose={() => setConfirming(false)}
        />
    );

    return (
        <Screen overlay={confirmation}>
            {/* A new key ends any round that the question would interrupt. */}
            <ReactionPad key={isConfirming} />
            <ReactionStats onReset={() => setConfirming(true)} />
        </Screen>
    );
};

export default ReactionTimer;
