import { createFeed } from "@/utils/feed";
import { range } from "@/utils/numbers";

test("a 50 Hz stream is shown under ten times a second, and spoken every three", () => {
    jest.useFakeTimers();
    const feed = createFeed(null);
    const [shown, spoken] = [new Set(), new Set()];
    feed.subscribe(() => {
        shown.add(feed.latest());
        spoken.add(feed.spoken());
    });

    for (const t of range(0, 10_000, 20)) {
        feed.offer(t);
        jest.advanceTimersByTime(20);
    }
    expect(shown.size).toBeGreaterThan(60);
    expect(shown.size).toBeLessThan(100);
    expect([...spoken].map((t) => Math.floor(t / 1000))).toEqual([0, 3, 6, 9]);
});
