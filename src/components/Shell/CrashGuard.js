import { Component } from "react";

import DeadEnd from "./DeadEnd";

/** Keeps one screen's crash from ending the app. React offers this to classes only. */
class CrashGuard extends Component {
    state = { hasCrashed: false };

    static getDerivedStateFromError = () => ({ hasCrashed: true });

    render() {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <DeadEnd
                icon="alert-circle-outline"
                title="Something went wrong"
                text="This screen had to stop. Your settings and results are safe."
            />
        );
    }
}

export default CrashGuard;
