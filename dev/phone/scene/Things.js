import Plane from "./Plane.js";
import { ON_THE_FLOOR } from "./layout.js";

const SHADOW = "#1A0F0655";

/** A notebook, a cup of coffee and a pencil around the leaflet, to measure between. */
const Things = () => (
    <Plane place={ON_THE_FLOOR} box={[-450, -700, 900, 1200]} detail={1}>
        <g transform="translate(-190 -470) rotate(-14)">
            <rect x={-97} y={-138} width={214} height={300} rx={14} fill={SHADOW} />
            <rect x={-101} y={-146} width={210} height={298} rx={12} fill="#E9E1CF" />
            <rect x={-105} y={-150} width={210} height={297} rx={12} fill="#3E5573" />
            <rect x={-62} y={-92} width={110} height={56} rx={5} fill="#E9E1CF" />
            <path d="M-48,-72 h82 m-82,18 h56" stroke="#8C97A6" strokeWidth={4} />
            <path d="M76,-150 v297" stroke="#222F42" strokeWidth={11} />
        </g>
        <g transform="translate(215 -385)">
            <circle cx={8} cy={11} r={100} fill={SHADOW} />
            <circle r={100} fill="#D9DEE0" />
            <circle cx={6} cy={8} r={68} fill="#B4BBBF" />
            <path
                d="M0,0 L78,46"
                stroke="#FAFAF7"
                strokeWidth={22}
                strokeLinecap="round"
            />
            <circle r={64} fill="#FAFAF7" />
            <circle r={54} fill="#B07A45" />
            <circle cx={2} cy={2} r={47} fill="#4A2A14" />
        </g>
        <g transform="translate(110 320) rotate(-24)">
            <path d="M-116,0 h222 l34,7 l-34,7 h-222 Z" fill={SHADOW} />
            <path d="M100,-7 l36,7 l-36,7 Z" fill="#E8CFA6" />
            <path d="M124,-2.4 l12,2.4 l-12,2.4 Z" fill="#2B2B2B" />
            <rect x={-122} y={-7} width={30} height={14} rx={4} fill="#E58A86" />
            <rect x={-104} y={-7} width={204} height={14} fill="#F0B429" />
            <path d="M-104,4 h204" stroke="#CF9415" strokeWidth={5} />
        </g>
    </Plane>
);

export default Things;
