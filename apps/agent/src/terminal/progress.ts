import { formatSize } from '@stowgate/shared';
import { Format, Presets, SingleBar } from 'cli-progress';

import { asText } from './output';

interface FileProgress {
    report: (bytesDone: number) => void;
    /** Whatever was not moved by now no longer counts towards the total. */
    end: () => void;
}

interface Progress {
    add(name: string, sizeBytes: number): FileProgress;
    stop(): void;
}

const SPEED_WINDOW_MS = 5_000;

/** One bar for a whole job, whose total grows as files are found. Outside a terminal it draws nothing. */
export function startProgress(): Progress {
    const totals = { bytes: 0, bytesDone: 0, files: 0, filesDone: 0 };
    const samples: { atMs: number; bytesDone: number }[] = [];
    let currentName = '';

    function bytesPerSecond(): number {
        const now = { atMs: Date.now(), bytesDone: totals.bytesDone };
        samples.push(now);
        const [oldest = now] = samples;
        if (now.atMs - oldest.atMs > SPEED_WINDOW_MS && oldest.bytesDone < now.bytesDone) samples.shift();
        return (Math.max(now.bytesDone - oldest.bytesDone, 0) * 1000) / Math.max(now.atMs - oldest.atMs, 1);
    }

    const bar = new SingleBar(
        {
            barsize: 16,
            clearOnComplete: true,
            forceRedraw: true,
            // Cuts the line to the window, and so leaves no terminal mode to restore after a kill.
            linewrap: true,
            format(options) {
                const { bytes, bytesDone, files, filesDone } = totals;
                const share = bytes > 0 ? bytesDone / bytes : filesDone / files;
                const speed = bytesPerSecond();
                return [
                    `${Format.BarFormat(share, options)} ${Math.floor(share * 100)}%`,
                    `${formatSize(bytesDone)} of ${formatSize(bytes)}`,
                    speed > 0 && `${formatSize(speed)}/s`,
                    speed > 0 && `${Format.TimeFormat(Math.ceil((bytes - bytesDone) / speed), options, 1)} left`,
                    files > 1 ? `${filesDone}/${files}` : asText(currentName),
                ]
                    .filter(Boolean)
                    .join('  ');
            },
        },
        Presets.shades_classic,
    );

    return {
        add(name, sizeBytes) {
            let counted = 0;
            currentName = name;
            totals.bytes += sizeBytes;
            totals.files += 1;
            if (totals.files === 1) bar.start(1, 0);
            return {
                report(bytesDone) {
                    const within = Math.min(bytesDone, sizeBytes);
                    totals.bytesDone += within - counted;
                    counted = within;
                },
                end() {
                    totals.bytes -= sizeBytes - counted;
                    totals.filesDone += 1;
                },
            };
        },
        stop: () => bar.stop(),
    };
}
