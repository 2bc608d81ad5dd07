import { useState } from "preact/hooks";

import { IconButton } from "../../shared/button";
import { joinClassNames } from "../../shared/class-names";
import { formatDate } from "../../shared/format";
import { Icon } from "../../shared/icon";
import { chevronDownIcon, chevronLeftIcon, chevronRightIcon } from "../../shared/icons";
import type { WidgetConfig } from "../api";
import {
  addDays,
  getMonthStart,
  getWeekdayIndex,
  getWeekStart,
  listDays,
  listMonthDays,
} from "../dates";

type DatePickerProps = { config: WidgetConfig; value: string; onChange: (date: string) => void };

const TWO_COLUMN_QUERY = "(min-width: 720px)";

/** A strip of seven days that expands to a month. */
export function DatePicker({ config, value, onChange }: DatePickerProps) {
  const { today, lastBookableDate, closedDates, closedWeekdays } = config;
  const [isMonthView, setIsMonthView] = useState(() => matchMedia(TWO_COLUMN_QUERY).matches);
  // Paging applies only to the `value` for which it was done, so a new value comes into view.
  const [paging, setPaging] = useState({ value, date: value });
  const visibleDate = paging.value === value ? paging.date : value;

  const pageStart = isMonthView ? getMonthStart(visibleDate) : getWeekStart(visibleDate, today);
  const days = isMonthView ? listMonthDays(pageStart) : listDays(pageStart, 7);
  // The month grid starts on Sunday.
  const leadingDayCount = isMonthView ? (getWeekdayIndex(pageStart) + 1) % 7 : 0;
  const unit = isMonthView ? "month" : "week";

  function showPage(offset: number) {
    const date = isMonthView ? getMonthStart(pageStart, offset) : addDays(pageStart, offset * 7);
    setPaging({ value, date: date < today ? today : date });
  }

  function isBookable(date: string) {
    const isClosed = closedDates.includes(date) || closedWeekdays.includes(getWeekdayIndex(date));
    return date >= today && date <= lastBookableDate && !isClosed;
  }

  return (
    <div className="card date-picker">
      <div className="row date-picker-header">
        <button
          className="button button-link"
          type="button"
          aria-expanded={isMonthView}
          onClick={() => setIsMonthView(!isMonthView)}
        >
          {formatDate(visibleDate, { month: "long", year: "numeric" })}
          <Icon path={chevronDownIcon} />
        </button>
        <IconButton
          icon={chevronLeftIcon}
          label={`Previous ${unit}`}
          isDisabled={pageStart <= today}
          onClick={() => showPage(-1)}
        />
        <IconButton
          icon={chevronRightIcon}
          label={`Next ${unit}`}
          isDisabled={addDays(pageStart, days.length) > lastBookableDate}
          onClick={() => showPage(1)}
        />
      </div>
      <div className="date-grid caption" aria-hidden="true">
        {listDays(addDays(pageStart, -leadingDayCount), 7).map((date) => (
          <span key={date}>{formatDate(date, { weekday: "short" })}</span>
        ))}
      </div>
      <div className="date-grid" role="radiogroup" aria-label="Date">
        {days.map((date, index) => (
          <label
            key={date}
            className={joinClassNames("choice day", date === value && "is-selected")}
            style={index === 0 ? { gridColumnStart: leadingDayCount + 1 } : undefined}
          >
            <input
              type="radio"
              name="date"
              aria-label={formatDate(date)}
              checked={date === value}
              disabled={!isBookable(date)}
              onChange={() => onChange(date)}
            />
            <span aria-hidden="true">{Number(date.slice(8))}</span>
          </label>
        ))}
      </div>
    </div>
  );
}
