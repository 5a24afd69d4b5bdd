import { SPEED_TEST_HOST } from "@/config";

const urlFor = (bytes) => `https://${SPEED_TEST_HOST}/__down?bytes=${bytes}`;

const speedTarget = {
    host: SPEED_TEST_HOST,
    pingUrl: urlFor(0),
    // Exactly the sizes that Cloudflare's own client asks for: it refuses some others.
    downloadUrls: [1_000_000, 10_000_000, 25_000_000].map(urlFor)
};

export default speedTarget;
