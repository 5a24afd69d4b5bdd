import Button from "./Button";
import Dialog from "./Dialog";
import Row from "./Row";

/** Asks before an `action`. It closes on either answer. */
const Confirm = ({ title, text, action, danger, onConfirm, onClose }) => (
    <Dialog title={title} text={text} onClose={onClose}>
        <Row>
            <Button wide label="Cancel" onPress={onClose} />
            <Button
                wide
                primary
                danger={danger}
                label={action}
                onPress={() => {
                    onConfirm();
                    onClose();
                }}
            />
        </Row>
    </Dialog>
);

export default Confirm;
