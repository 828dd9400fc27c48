from fairplanner.exhibitors.spellings import SpellingIndex


def test_synonyms_of_a_subject_get_the_commonest_spelling():
    subjects = ["Math", "Mathematics", "Math", "Math Education"]

    assert SpellingIndex([], subjects).unify_spellings(subjects) == ["Math"]


def test_synonym_gets_the_stored_spelling():
    index = SpellingIndex(["Special Education"], ["SPED"])

    assert index.unify_spellings(["SPED"]) == ["Special Education"]


def test_specialties_and_unknown_subjects_stay_as_typed():
    subjects = ["Math", "Algebra", "Robotics"]

    assert SpellingIndex([], subjects).unify_spellings(subjects) == subjects
