export const LEAFLET_MM = { width: 300, height: 420 };

const INK = "#22272E";
const [TEAL, RED] = ["#0B8F83", "#D8402F"];

// Three columns of three sections. The middle one fills the picture at 8×.
const SECTIONS = [
    [
        "What it is for",
        "These tablets relieve the sneezing, runny nose and itchy eyes of hay fever and of allergies to dust or pets. They start to work within an hour and last for half a day."
    ],
    [
        "Before you start",
        "Read all of this leaflet, and keep it: you may need it again. Ask a pharmacist first if you are pregnant, or if you take any other medicine."
    ],
    [
        "Other medicines",
        "Tell your doctor about all that you take, including herbal remedies and anything that you bought without a prescription."
    ],
    [
        "Driving",
        "Most people stay alert, but see how the tablets affect you before you drive, cycle or use tools. Alcohol may make you feel more drowsy."
    ],
    [
        "How to take it",
        "Take one tablet twice a day with water. Do not exceed the stated dose. Store below 25 °C. Keep out of reach of children. Use by the date on the pack.",
        RED
    ],
    [
        "Side effects",
        "A few people get a dry mouth or a headache, or feel tired. Stop and see a doctor at once if you notice a rash or swelling."
    ],
    [
        "What is in it",
        "Each white, oval tablet also holds lactose, maize starch, cellulose and magnesium stearate. The pack has two strips of fifteen tablets."
    ],
    [
        "If you miss one",
        "Take it when you remember, unless the next is nearly due. Never take a double dose to make up for a tablet that you forgot."
    ],
    [
        "About this leaflet",
        "This medicine is made up, and so is its advice. The leaflet is 30 cm wide and 42 cm long, which the ruler can check for you."
    ]
];

const wrap = (pen, text, width) =>
    text.split(" ").reduce((lines, word) => {
        const longer = `${lines.at(-1)} ${word}`;
        const fits = lines.length > 0 && pen.measureText(longer).width <= width;
        return fits ? lines.with(-1, longer) : [...lines, word];
    }, []);

const setType = (pen, font, colour) => {
    pen.font = `${font} Arial, Helvetica, sans-serif`;
    pen.fillStyle = colour;
};

const fill = (pen, colour, ...box) => {
    pen.fillStyle = colour;
    pen.fillRect(...box);
};

const drawSection = (pen, [heading, text, colour = TEAL], x, y) => {
    fill(pen, colour, x, y, 80, 14);
    setType(pen, "bold 8px", "white");
    pen.fillText(heading, x + 4, y + 10);
    setType(pen, "7px", INK);
    wrap(pen, text, 80).forEach((line, row) => pen.fillText(line, x, y + 25 + row * 9.5));
};

/** Prints a medicine leaflet with a canvas context whose unit is the millimetre. */
export const drawLeaflet = (pen) => {
    const { width, height } = LEAFLET_MM;
    fill(pen, "#F4F1E8", 0, 0, width, height);
    fill(pen, TEAL, 0, 0, width, 54);
    fill(pen, "#F0B429", 0, height - 34, width, 34);

    setType(pen, "bold 26px", "white");
    pen.fillText("Hay fever relief", 16, 36);
    setType(pen, "bold 12px", INK);
    pen.fillText("30 tablets · Information for the user", 16, height - 13);

    SECTIONS.forEach((section, index) =>
        drawSection(pen, section, 16 + (index % 3) * 94, 66 + Math.floor(index / 3) * 102)
    );
};
