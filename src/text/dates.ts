import { format, isSameDay, isSameYear, parseISO, subDays } from "date-fns";

/** The time if it is today, the day and month if this year, and else the month and year. */
export function shortDate(moment: string, now = new Date()): string {
	const date = parseISO(moment);
	if (isSameDay(date, now)) return date.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
	return format(date, isSameYear(date, now) ? "d MMM" : "MMM yyyy");
}

/** Names a calendar day, given as yyyy-MM-dd. */
export function dayLabel(day: string, now = new Date()): string {
	const date = parseISO(day);
	if (isSameDay(date, now)) return "Today";
	if (isSameDay(date, subDays(now, 1))) return "Yesterday";
	return format(date, isSameYear(date, now) ? "EEEE, d MMMM" : "EEEE, d MMMM yyyy");
}

export const todayLabel = (): string => format(new Date(), "EEEE, d MMMM");

export function greeting(now = new Date()): string {
	const hour = now.getHours();
	return hour >= 18 || hour < 4 ? "Good evening" : hour >= 12 ? "Good afternoon" : "Good morning";
}
