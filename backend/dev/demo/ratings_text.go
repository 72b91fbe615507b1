package demo

// phraseSet holds the sentences of one language. A review is a verdict for its score, then advice.
type phraseSet struct {
	positive, mixed, negative, advice []string
}

var professorPhrases = [2]phraseSet{
	{
		positive: []string{
			"Works every example on the board and answers questions after class.",
			"The clearest lectures I have had, and the exams match what was taught.",
			"I came in dreading this subject and left planning to take the next course.",
			"Replies to e-mail the same day and gives feedback that you can use.",
			"Demanding but fair. You always know what is expected of you.",
			"Explains the idea first and the details second, so it sticks.",
			"Learns everyone's name and never makes a question feel silly.",
			"The review session before the final saved my grade.",
		},
		mixed: []string{
			"Knows the subject well but moves quickly through the hard parts.",
			"The lectures are fine, though the exams go further than the homework.",
			"Much more helpful in office hours than in the lecture hall.",
			"A solid choice if you are comfortable studying from the book.",
		},
		negative: []string{
			"Mostly reads the slides, so I learned the material on my own.",
			"Grades came back weeks late and with no comments.",
			"The midterm covered topics that we never practised in class.",
		},
		advice: []string{
			"Solve the past papers before the midterm.", "Attendance counts, so be on time.", "Take the morning section if you can.",
			"Start the assignments early.", "Go to office hours at least once.", "Keep up with the weekly problems.", "",
		},
	},
	{
		positive: []string{
			"الشرح واضح ومرتب، وكل فكرة يتبعها مثال محلول على السبورة.",
			"من أفضل التجارب في الجامعة، والاختبارات من نفس ما شُرح في المحاضرة.",
			"تعامل راقٍ وتجاوب سريع مع الأسئلة حتى خارج الساعات المكتبية.",
			"دخلت المادة وأنا خائف منها وخرجت وأنا أحبها بفضل أسلوب الشرح.",
			"التصحيح عادل والملاحظات على الواجبات مفيدة جدًا.",
		},
		mixed: []string{
			"الشرح جيد لكنه سريع، وتحتاج إلى مراجعة الكتاب بعد كل محاضرة.",
			"المحاضرات مقبولة، لكن الاختبارات أصعب من الواجبات بكثير.",
		},
		negative: []string{
			"المحاضرة قراءة من الشرائح، واعتمدت على نفسي في فهم المادة.",
			"الدرجات تتأخر كثيرًا والاختبار جاء من خارج ما تدربنا عليه.",
		},
		advice: []string{"أنصح بحل الاختبارات السابقة.", "الحضور مهم فلا تتأخر.", "ابدأ الواجبات مبكرًا.", "استفد من الساعات المكتبية.", ""},
	},
}

var coursePhrases = [2]phraseSet{
	{
		positive: []string{
			"Well organised, and each topic builds on the one before it.",
			"I use what I learned here in almost every later course.",
			"The assignments are interesting and prepare you for the final.",
		},
		mixed: []string{
			"The first half is easy, and then the pace doubles after the midterm.",
			"Useful material, but there is too much of it for one term.",
		},
		negative: []string{"The syllabus feels dated and the textbook is hard to follow."},
		advice:   []string{"Find a study group.", "Do not take it in the summer.", "A used copy of the book is enough.", ""},
	},
	{
		positive: []string{"مادة ممتعة ومرتبة، واستفدت منها في أغلب المواد التالية.", "المحتوى واضح والواجبات تجهزك للاختبار النهائي."},
		mixed:    []string{"النصف الأول سهل، وبعد الاختبار الفصلي تحتاج إلى وقت أطول."},
		negative: []string{"المحتوى كثير على فصل واحد والكتاب صعب المتابعة."},
		advice:   []string{"ذاكر أولًا بأول.", "لا تسجلها في الفصل الصيفي.", ""},
	},
}

var universityPhrases = [2]phraseSet{
	{
		positive: []string{
			"The library is open late and the labs have new equipment.",
			"Strong programs, and the career office found me an internship.",
			"There is a club for everything, so it is easy to make friends.",
		},
		mixed:    []string{"The teaching is good, but popular sections fill within minutes."},
		negative: []string{"The buildings need work and advising is hard to reach."},
		advice:   []string{"Parking is full by eight.", "Join a club in your first term.", "The shuttle is reliable.", ""},
	},
	{
		positive: []string{"الحرم جميل والمكتبة هادئة ومفتوحة إلى وقت متأخر.", "البرامج قوية والأنشطة الطلابية كثيرة ومتنوعة."},
		mixed:    []string{"مستوى التدريس جيد، لكن تسجيل المواد مرهق في كل فصل."},
		negative: []string{"المباني تحتاج إلى صيانة والإرشاد الأكاديمي ضعيف."},
		advice:   []string{"المواقف تمتلئ مبكرًا.", "شارك في الأندية من السنة الأولى.", ""},
	},
}
