const region = document.createElement("div");
region.setAttribute("aria-live", "polite");
region.style.cssText = "position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
document.body.append(region);

const SPOKEN_WITHIN_MS = 1000;

export function announce(text: string): void {
	const line = document.createElement("p");
	line.textContent = text;
	region.append(line);
	setTimeout(() => line.remove(), SPOKEN_WITHIN_MS);
}
