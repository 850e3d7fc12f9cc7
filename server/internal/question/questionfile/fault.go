package questionfile

import "fmt"

// Location identifies a row. Sheet is empty for a CSV file, and Row is 0 for a whole file or sheet.
type Location struct {
	File  string
	Sheet string
	Row   int
}

func (l Location) String() string {
	text := l.File
	if l.Sheet != "" {
		text += fmt.Sprintf(", sheet %q", l.Sheet)
	}
	if l.Row != 0 {
		text += fmt.Sprintf(", row %d", l.Row)
	}
	return text
}

// NewFault returns a fault in column at l. Format a file's text with %q, which is inert in a terminal.
func (l Location) NewFault(column Column, format string, arguments ...any) Fault {
	return Fault{Location: l, Column: column, Message: fmt.Sprintf(format, arguments...)}
}

// Fault is a problem in a file. Column is empty if the problem is not in one cell.
type Fault struct {
	Location Location
	Column   Column
	Message  string
}

func (f Fault) String() string {
	if f.Column == "" {
		return fmt.Sprintf("%s: %s", f.Location, f.Message)
	}
	return fmt.Sprintf("%s, column %s: %s", f.Location, f.Column, f.Message)
}

// FormatFaults returns one line per fault.
func FormatFaults(faults []Fault) []string {
	lines := make([]string, len(faults))
	for index, fault := range faults {
		lines[index] = fault.String()
	}
	return lines
}
