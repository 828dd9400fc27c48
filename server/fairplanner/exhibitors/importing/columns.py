"""The columns of an exhibitor list and the headers under which they are recognized."""

from fairplanner.spreadsheets.table import TableFormat

_ORGANIZATION_WORDS = [
    *("Exhibitor", "Employer", "Organization", "Organisation", "Org", "Company", "Institution"),
    *("District", "School", "School District", "School/District", "District/School"),
    *("School or District", "District or School", "District/Organization", "School/Organization"),
    *("School District/Organization", "Company/Organization", "Organization/School"),
    *("School System", "District/Charter", "District or Organization", "Company/District"),
    *("Hiring Organization", "Exhibiting Organization"),
]


def _expand_titles(*titles: str) -> list[str]:
    """Return each title alone and as in "Employer City" and "City of Employer"."""
    return [
        spelling
        for title in titles
        for word in _ORGANIZATION_WORDS
        for spelling in (title, f"{word} {title}", f"{title} of {word}")
    ]


# Headers are compared without case, spaces or punctuation. A header that exports use for other
# data is deliberately absent: "Positions" lists job types, "School Years" lists applicants'
# class years, and "Email" or "Contact Email" is the address of the person who registered.
EXHIBITOR_TABLE_FORMAT = TableFormat(
    required_fields=["name"],
    link_fields=["website", "applicationUrl", "contactEmail"],
    header_spellings={
        "id": ["Id", "Exhibitor Id", "Employer Id", "Organization Id", "Org Id", "Registration Id"],
        "name": [
            *_ORGANIZATION_WORDS,
            *_expand_titles("Name"),
            "Employer: Organization Name",
            "LEA",
            "LEA Name",
            "Agency Name",
            "Account Name",
        ],
        "type": _expand_titles("Type"),
        "city": [*_expand_titles("City", "Town"), "City/Town", "Work City"],
        "state": [*_expand_titles("State"), "State/Province", "ST", "Work State"],
        "booth": [
            "Booth",
            "Booths",
            "Booth Label",
            "Booth No",
            "Booth Number",
            "Booth Numbers",
            "Booth Assignment",
            "Assigned Booth",
            "Assigned Booth Number",
            "Assigned Booth Numbers",
            "Table",
            "Table No",
            "Table Number",
            "Table Assignment",
            "Assigned Table",
        ],
        "gradeLevels": [
            "Grade Levels",
            "Grade Level",
            "Grade",
            "Grades",
            "Grades Offered",
            "Grades Taught",
            "Grade Band",
            "Grade Bands",
            "School Level",
            "School Levels",
            "Grades Served",
            "Grade Range",
            "Grade Span",
            "Grade Levels Served",
            "Grade Levels Hiring For",
        ],
        "subjects": [
            "Subjects",
            "Subject",
            "Subject Area",
            "Subject Areas",
            "Content Area",
            "Content Areas",
            "Certification Areas",
            "Majors",
            "Subjects Hiring For",
            "Subjects Needed",
            "Majors Recruited",
        ],
        "regions": ["Hiring Regions", "Hiring Region", "Regions", "Region"],
        "openPositions": [
            "Open Positions",
            "Openings",
            "# of Openings",
            "Number of Openings",
            "# of Positions",
            "Number of Positions",
            "Vacancies",
            "Number of Vacancies",
            "Number of Open Positions",
            "# of Open Positions",
            "Anticipated Openings",
        ],
        "startingSalary": [
            "Starting Salary",
            "Salary",
            "Base Salary",
            "Starting Pay",
            "Starting Teacher Salary",
            "Salary Range",
            "Starting Salary Range",
        ],
        "incentives": ["Incentives", "Hiring Incentives"],
        "website": [
            *_expand_titles("Website", "Website URL", "Web Address", "Web Page Address", "URL"),
            "Home Page",
        ],
        "applicationUrl": [
            "Application Link",
            "Application URL",
            "Apply URL",
            "Careers Page",
            "Apply Link",
            "Careers URL",
        ],
        "contactEmail": ["Public Contact Email", "Public Email", "Recruiting Email", "HR Email"],
        "description": [*_expand_titles("Description", "Overview"), "Profile", "About", "About Us"],
        # StatusFilter recognizes the status columns, of which a list can have several.
        "status": [],
    },
)
