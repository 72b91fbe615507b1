package demo

// demoProfessor describes a professor and the reviews to generate. quality and difficulty are means.
type demoProfessor struct {
	name, nameAr, department string
	courseCodes              []string
	reviewCount              int
	quality, difficulty      float64
}

type demoCourse struct {
	code, title        string
	reviewCount        int
	rating, difficulty float64
}

var palmCoastProfessors = []demoProfessor{
	{"Mohammed Al-Harbi", "محمد الحربي", "Mathematics", []string{"MATH 244", "MATH 101", "MATH 244", "STAT 201"}, 32, 4.7, 3.1},
	{"Lina Haddad", "لينا حداد", "Mathematics", []string{"MATH 244", "MATH 101"}, 19, 4.0, 3.9},
	{"Yousef Darwish", "يوسف درويش", "Mathematics", []string{"MATH 101", "MATH 244"}, 12, 2.9, 2.4},
	{"Huda Al-Mutairi", "هدى المطيري", "Mathematics", []string{"STAT 201"}, 9, 4.3, 2.8},
	{"محمد القحطاني", "محمد القحطاني", "Physics", []string{"PHYS 102"}, 21, 3.4, 4.1},
	{"Hélène Aubry-Némeh", "", "Physics", []string{"PHYS 102"}, 11, 4.4, 3.5},
	{"Ali Hassan", "علي حسن", "Physics", []string{"PHYS 102"}, 5, 3.0, 3.2},
	{"Ali Hassan", "علي حسن", "Law", []string{"LAW 110"}, 8, 4.1, 3.0},
	{"Muhammad Saleh", "محمد صالح", "Economics", []string{"ECON 101"}, 9, 2.2, 4.3},
	{"Reem Al-Dossari", "ريم الدوسري", "Economics", []string{"ECON 101", "ACCT 201"}, 16, 4.5, 2.6},
	{"Mohamad Nasser", "محمد ناصر", "Architecture", nil, 0, 0, 0},
	{"Abdul Rahman Al-Tayeb", "عبدالرحمن الطيب", "Computer Science", []string{"CS 101", "CS 210"}, 24, 4.4, 3.7},
	{"Sara Khoury", "سارة خوري", "Computer Science", []string{"CS 210", "CS 340"}, 18, 4.8, 4.2},
	{"Omar Khalid Saleh Nassar", "عمر خالد صالح نصار", "Computer Science", []string{"CS 101", "CS 340"}, 14, 3.3, 2.2},
	{"إيمان أحمد", "إيمان أحمد", "Chemistry", []string{"CHEM 101"}, 13, 4.2, 3.3},
	{"Ra'ed Mas'oud", "رائد مسعود", "Chemistry", []string{"CHEM 101"}, 7, 2.6, 4.5},
	{"هبة مصطفى", "هبة مصطفى", "Biology", []string{"BIO 110"}, 10, 3.9, 2.9},
	{"Faisal Al-Shammari", "فيصل الشمري", "Arabic", []string{"ARAB 101"}, 15, 4.3, 1.8},
	{"Catherine Moore", "", "English", []string{"ENGL 102"}, 12, 3.8, 2.5},
	{"Tariq Bin Saeed", "طارق بن سعيد", "English", []string{"ENGL 102"}, 1, 5, 2},
	{"Noor Al-Amin", "نور الأمين", "Biology", nil, 0, 0, 0},
}

var palmCoastCourses = []demoCourse{
	{"MATH 101", "Calculus I", 18, 3.6, 3.8},
	{"MATH 244", "Linear Algebra", 22, 4.2, 3.5},
	{"STAT 201", "Probability and Statistics", 9, 3.8, 3.2},
	{"PHYS 102", "General Physics II", 14, 3.1, 4.3},
	{"CHEM 101", "General Chemistry", 8, 3.4, 3.6},
	{"BIO 110", "Cell Biology", 5, 4.0, 3.0},
	{"CS 101", "Introduction to Programming", 20, 4.5, 2.7},
	{"CS 210", "Data Structures", 13, 4.3, 4.2},
	{"CS 340", "Database Systems", 6, 3.9, 3.4},
	{"ECON 101", "Principles of Microeconomics", 10, 3.3, 2.9},
	{"ACCT 201", "Financial Accounting", 4, 2.8, 3.9},
	{"LAW 110", "Introduction to Law", 0, 0, 0},
	{"ARAB 101", "المهارات اللغوية", 11, 4.1, 1.7},
	{"ENGL 102", "Academic Writing", 7, 3.5, 2.6},
}

var cedarHillsProfessors = []demoProfessor{
	{"Rania Mansour", "رانيا منصور", "Civil Engineering", []string{"CE 220"}, 6, 4.5, 3.8},
	{"Jad Abu Zaid", "جاد أبو زيد", "Civil Engineering", []string{"CE 220"}, 4, 3.2, 3.0},
	{"Mahmoud Al-Khatib", "محمود الخطيب", "Business", []string{"MGT 101"}, 5, 3.8, 2.3},
	{"Dima Sabbagh", "ديما صباغ", "Business", nil, 0, 0, 0},
}

var cedarHillsCourses = []demoCourse{
	{"CE 220", "Structural Analysis", 5, 3.9, 4.4},
	{"MGT 101", "Principles of Management", 3, 3.7, 2.1},
}
